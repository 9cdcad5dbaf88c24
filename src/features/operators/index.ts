export { OperatorEditorScreen } from './screens/OperatorEditorScreen';
export { OperatorsScreen } from './screens/OperatorsScreen';

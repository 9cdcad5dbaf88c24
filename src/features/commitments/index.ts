export { CommitmentEditorScreen } from './screens/CommitmentEditorScreen';

export { TemplateEditorScreen } from './screens/TemplateEditorScreen';
export { TemplatePickerScreen } from './screens/TemplatePickerScreen';
export { TemplatesScreen } from './screens/TemplatesScreen';

export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';

import { KeyboardAvoidingView } from 'react-native';

const FILL = { flex: 1 };

export const AboveKeyboard = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={FILL}>
    {children}
  </KeyboardAvoidingView>
);

import { IconButton } from '../common/index.js';
import SignOutSheet from './SignOutSheet.jsx';
import { useSheets } from '../../hooks/useSheets.js';

/** The way back to Welcome, from a screen that has no Settings. */
export default function SignOutButton() {
  const sheets = useSheets();
  return (
    <IconButton
      icon="logout"
      label="Sign out"
      onPress={() => sheets.open(SignOutSheet)}
    />
  );
}

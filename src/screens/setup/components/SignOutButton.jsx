import { IconButton } from '../../../components/common/index.js';
import SignOutSheet from '../../../components/practice/SignOutSheet.jsx';
import { useSheets } from '../../../hooks/useSheets.js';

/** The way back to Welcome for someone who signed in with the wrong address. */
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

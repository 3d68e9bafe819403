import { Card, Screen } from '../../components/common/index.js';
import PrivacyNote from '../../components/practice/PrivacyNote.jsx';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Card>
        <PrivacyNote />
      </Card>
    </Screen>
  );
}

import { Screen } from '../../components/common/index.js';
import ExportChoices from './components/ExportChoices.jsx';

export default function ExportScreen() {
  return (
    <Screen title="Export my data">
      <ExportChoices />
    </Screen>
  );
}

import { useAfterDoubleTap } from '../../hooks/useAfterDoubleTap.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';
import Text from './Text.jsx';

/** The question behind `sheets.confirm`. With `danger`, declining is the main button. */
export default function ConfirmSheet({
  title,
  body,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  danger,
  close,
}) {
  const ready = useAfterDoubleTap();
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'main'}
            ready={ready}
            onPress={() => close(true)}
          />
          <Button
            label={cancelLabel}
            variant={danger ? 'main' : 'quiet'}
            onPress={() => close(false)}
          />
        </>
      }
    >
      {body ? <Text color="secondary">{body}</Text> : null}
    </Sheet>
  );
}

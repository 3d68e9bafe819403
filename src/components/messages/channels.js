import { formatPhone } from '@footround/domain/patients/phones';
import { dotted, unbroken } from '../../utils/words.js';

// The phone cannot know that a message was delivered, so `logged` never says so.
export const CHANNELS = {
  sms: {
    label: 'Text',
    icon: 'message-text-outline',
    action: 'Open in Messages',
    logged: 'Opened in Messages',
  },
  email: {
    label: 'E-mail',
    icon: 'email-outline',
    action: 'Open in Mail',
    logged: 'Opened in Mail',
  },
  other: {
    label: 'Share',
    icon: 'share-variant-outline',
    action: 'Open the share sheet',
    logged: 'Opened in the share sheet',
  },
};

/** "To Ann Price · 07700 900123" */
export const addressLine = (name, address, channel) =>
  dotted(
    name && `To ${name}`,
    channel === 'sms' ? unbroken(formatPhone(address)) : address,
  );

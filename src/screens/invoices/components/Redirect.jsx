import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Loading } from '../../../components/common/index.js';
import { routeTo } from '../../../components/invoices/routeTo.js';

/** Swaps this screen for the one that suits the invoice: the editor only for a draft. */
export default function Redirect({ invoice: { id, status } }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) {
      navigation.replace(...routeTo({ id, status }));
    }
  }, [navigation, focused, id, status]);
  return <Loading />;
}

import {
  NavigationContainer as Container,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { handle } from '../handle.js';

export * from '@react-navigation/native';

function ShareNavigation() {
  const navigation = useNavigation();
  useEffect(() => {
    handle.navigation = navigation;
    return () => {
      handle.navigation = null;
    };
  }, [navigation]);
  return null;
}

export function NavigationContainer({ children, ...props }) {
  return (
    <Container {...props} documentTitle={{ enabled: false }}>
      {children}
      <ShareNavigation />
    </Container>
  );
}

import { NavigationContext } from '@react-navigation/native';
import { memo, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  DOUBLE_TAP_MS,
  useAfterDoubleTap,
} from '../../hooks/useAfterDoubleTap.js';
import { SheetsContext } from '../../hooks/useSheets.js';
import ConfirmSheet from './ConfirmSheet.jsx';
import Covered from './Covered.jsx';
import CrashBoundary from './CrashBoundary.jsx';
import Sheet, { CloseSheetContext } from './Sheet.jsx';

const OpenSheet = memo(({ sheet: { Component, props, navigation, close } }) => (
  <NavigationContext value={navigation}>
    <CloseSheetContext value={close}>
      <CrashBoundary frame={Sheet}>
        <Component {...props} close={close} />
      </CrashBoundary>
    </CloseSheetContext>
  </NavigationContext>
));

// A sheet's button lies just over the screen's, which a second tap must not reach.
const SecondTapCatcher = () =>
  !useAfterDoubleTap() && (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );

/** Draws the stack of open sheets over its children; see hooks/useSheets.js. */
export default function SheetHost({ children }) {
  const [stack, setStack] = useState([]);
  const [lastClosed, setLastClosed] = useState(null);
  const opened = useRef(0);
  const newest = useRef(null);

  const sheetsFor = useCallback(navigation => {
    const open = (Component, props) =>
      new Promise(resolve => {
        // A second tap can land before the first one's sheet covers its button.
        const at = Date.now();
        if (
          newest.current?.Component === Component &&
          at - newest.current.at < DOUBLE_TAP_MS
        ) {
          return resolve();
        }
        newest.current = { Component, at };

        const key = ++opened.current;
        function close(result) {
          newest.current = null;
          setStack(sheets => sheets.filter(sheet => sheet.key !== key));
          setLastClosed(key);
          resolve(result);
        }
        Keyboard.dismiss();
        setStack(sheets => [
          ...sheets,
          { key, Component, props, navigation, close },
        ]);
      });
    const confirm = async question =>
      Boolean(await open(ConfirmSheet, question));
    return { open, confirm };
  }, []);

  return (
    <SheetsContext value={sheetsFor}>
      <View style={styles.host}>
        <Covered covered={stack.length > 0}>{children}</Covered>
        {stack.map((sheet, index) => (
          <Covered key={sheet.key} covered={index < stack.length - 1}>
            <OpenSheet sheet={sheet} />
          </Covered>
        ))}
        {lastClosed && <SecondTapCatcher key={lastClosed} />}
      </View>
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });

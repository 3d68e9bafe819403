import Brand from './components/Brand.jsx';
import NightBackdrop from './components/NightBackdrop.jsx';

export default function SplashScreen() {
  return (
    <NightBackdrop>
      <Brand />
    </NightBackdrop>
  );
}

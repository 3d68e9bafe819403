import { Notice } from '../../../components/common/index.js';

export default function SignInFailure({ error }) {
  return (
    error && (
      <Notice
        tone="danger"
        title="Sign-in failed, try again"
        body={error.message}
        inSight
      />
    )
  );
}

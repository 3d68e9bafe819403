// A step is a button's name, or a function of the phone.
import { screenOf } from '../support/screen.js';

export const choose =
  (role, name) =>
  ({ page }) =>
    screenOf(page).tap(name, role);

export const fill =
  values =>
  ({ page }) =>
    screenOf(page).fill(values);

export const sees =
  text =>
  ({ page }) =>
    screenOf(page).sees(text);

/** Puts the app in a state that is too brief or too rare to wait for. */
export const pretend =
  action =>
  ({ page }) =>
    page.evaluate(
      given => window.footround.runtime.state.dispatch(given),
      action,
    );

export const goTo = route => phone => phone.go(route);

export const take = (step, phone) =>
  (typeof step === 'function' ? step : choose('button', step))(phone);

/** A stop at a route. `params` are its own, or their name in the scene. */
export const at = (route, params) => stop({ route, params, steps: [] });

/** A stop on whatever the one before left showing. */
export const next = (...steps) => stop({ steps });

function stop(fields) {
  return {
    ...fields,
    after: (...steps) => stop({ ...fields, steps }),
    stillLoading: () => stop({ ...fields, loading: true }),
    /** It ends on a sheet with this `title`, drawn by the source `file`. */
    opens: (file, title) => stop({ ...fields, sheet: { file, title } }),
  };
}

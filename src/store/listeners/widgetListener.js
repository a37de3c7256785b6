import {buildWidgetSnapshot} from '../../domain/widgetSnapshot';
import {
  selectHousehold,
  selectIsOnboarded,
  selectIsStorageReady,
  selectLocale,
} from '../selectors';
import {appLaunched} from '../slices/sessionSlice';

export const startWidgetListener = startListening => {
  startListening({
    // The load itself is excluded, or a launch would reload the widgets twice.
    predicate: (action, state, previousState) =>
      selectIsStorageReady(previousState) &&
      (appLaunched.match(action) ||
        selectHousehold(state) !== selectHousehold(previousState) ||
        selectLocale(state) !== selectLocale(previousState)),
    effect: (_, {extra: {enqueueWidgetTask, logger, widgetBridge}, getState}) =>
      enqueueWidgetTask(async () => {
        const state = getState();
        // A null snapshot deletes the stored one, as Erase requires.
        const snapshot = selectIsOnboarded(state)
          ? buildWidgetSnapshot(selectHousehold(state), state.session)
          : null;
        try {
          await widgetBridge.writeSnapshot(snapshot);
          await widgetBridge.reloadWidgets();
        } catch (error) {
          logger.logError('Failed to update the widget snapshot', error);
        }
      }),
  });
};

import { createObservable } from '../../utils/observable';

const IOS_MAX_PENDING_COUNT = 64;

/** Records scheduled and cancelled ids, and rejects what a phone would reject or drop. */
export function createFakeNotifications(clock, { promptResult = 'granted' } = {}) {
  const pendingRequests = createObservable([]);
  const state = { permission: 'undetermined', promptResult, scheduledIds: [], cancelledIds: [] };
  let tapListener = null;
  let launchData = null;

  const listOtherRequests = (id) => pendingRequests.getValue().filter((item) => item.id !== id);

  return {
    state,
    pendingRequests,
    maxPendingCount: IOS_MAX_PENDING_COUNT,

    /** Simulates a tap. With no listener, it becomes the tap that launches the app. */
    tapNotification({ data }) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },

    setChannelNames: async () => {},
    getPermission: async () => state.permission,
    listPendingIds: async () => pendingRequests.getValue().map(({ id }) => id),

    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptResult;
      return state.permission;
    },

    async scheduleRequest(request) {
      const requests = [...listOtherRequests(request.id), request];
      if (request.time <= clock.getTime()) {
        throw new RangeError(`request.time ${request.time} is not in the future`);
      }
      if (requests.length > IOS_MAX_PENDING_COUNT) {
        throw new RangeError(`${requests.length} pending requests exceed ${IOS_MAX_PENDING_COUNT}`);
      }
      state.scheduledIds.push(request.id);
      pendingRequests.setValue(requests.sort((a, b) => a.time - b.time));
    },

    async cancelRequest(id) {
      state.cancelledIds.push(id);
      pendingRequests.setValue(listOtherRequests(id));
    },

    addTapListener(listener) {
      tapListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => {
        tapListener = null;
      };
    },
  };
}

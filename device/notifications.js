import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Without a handler, a notification that fires in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** @type {import('./interfaces').Notifications} */
export const notifications = {
  // iOS keeps 64 requests. Android throws at 500 alarms per app, including those of libraries.
  maxPendingCount: Platform.OS === 'ios' ? 64 : 450,

  async setChannelNames(namesByChannel) {
    if (Platform.OS !== 'android') return;
    for (const [channel, name] of Object.entries(namesByChannel)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(channel, { name, importance });
    }
  },

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports "denied" before the first request.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const { status } = await Notifications.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  scheduleRequest: ({ id, channel, time, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: channel,
      },
    }),

  cancelRequest: (id) => Notifications.cancelScheduledNotificationAsync(id),

  addTapListener(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

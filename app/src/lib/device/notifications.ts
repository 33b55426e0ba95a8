import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { NoticeLink } from '@autoinvest/contract/notices'

import { i18n } from '@/lib/lang'

const channelId = 'notices'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

/** Local notifications only: nothing goes through a push service. */
export const notifications = {
  supported: true,
  allowed: async (): Promise<boolean> =>
    (await Notifications.getPermissionsAsync()).granted,
  /** The phone shows its question once, and then answers by itself. */
  async ask(): Promise<boolean> {
    // Android asks only for an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t('settings:notices.title'),
        importance: Notifications.AndroidImportance.HIGH,
      })
    }
    return (await Notifications.requestPermissionsAsync()).granted
  },
  async show(title: string, body: string, link: NoticeLink): Promise<void> {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: link },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    })
  },
  onPress(listener: (link: NoticeLink) => void): () => void {
    const watch = Notifications.addNotificationResponseReceivedListener(
      ({ notification }) =>
        listener(notification.request.content.data as NoticeLink)
    )
    return () => watch.remove()
  },
  clear: (): Promise<void> => Notifications.dismissAllNotificationsAsync(),
}

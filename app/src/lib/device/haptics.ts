import * as Haptics from 'expo-haptics'

export const haptics = {
  tick: (): void => void Haptics.selectionAsync(),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
}

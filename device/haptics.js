import * as Haptics from 'expo-haptics';

export const haptics = {
  triggerTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

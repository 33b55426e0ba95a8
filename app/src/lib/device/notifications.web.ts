import type { NoticeLink } from '@autoinvest/contract/notices'

/** The web has the list and the e-mail. */
export const notifications = {
  supported: false,
  allowed: async (): Promise<boolean> => false,
  ask: async (): Promise<boolean> => false,
  show: async (
    _title: string,
    _body: string,
    _link: NoticeLink
  ): Promise<void> => {},
  onPress: (_listener: (link: NoticeLink) => void) => (): void => {},
  clear: async (): Promise<void> => {},
}

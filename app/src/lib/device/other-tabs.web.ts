const channel = new BroadcastChannel('session')

// Tabs share one cookie, so none may go on showing the client who was here before.
channel.onmessage = () => {
  if (!location.pathname.startsWith('/admin')) location.reload()
}

/** Call it once a sign-in or a sign-out is stored. */
export const tellOtherTabs = (): void => channel.postMessage(null)

const choices = new BroadcastChannel('choices')

export const shareWithOtherTabs = (choice: object): void =>
  choices.postMessage(choice)

export const whenOtherTabShares = (listener: (choice: object) => void): void =>
  choices.addEventListener('message', ({ data }) => listener(data))

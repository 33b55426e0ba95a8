export interface PasswordPrompt {
  /** What is being confirmed, as a sentence. */
  purpose?: string
  /** Takes the confirmation that the password earned, or null for a cancel. */
  answer: (confirmation: string | null) => void
}

let open: PasswordPrompt | null = null
const listeners = new Set<() => void>()

function show(prompt: PasswordPrompt | null): void {
  open = prompt
  listeners.forEach(listener => listener())
}

export const openPasswordPrompt = (): PasswordPrompt | null => open

export function watchPasswordPrompt(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function askForPassword(purpose?: string): Promise<string | null> {
  open?.answer(null)
  return new Promise(resolve =>
    show({
      purpose,
      answer(confirmation) {
        show(null)
        resolve(confirmation)
      },
    })
  )
}

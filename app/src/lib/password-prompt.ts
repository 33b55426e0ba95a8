import { watched } from '@/lib/utils/watched'

export interface PasswordPrompt {
  /** What is being confirmed, as a sentence. */
  purpose?: string
  /** Takes the confirmation that the password earned, or null for a cancel. */
  answer: (confirmation: string | null) => void
}

const open = watched<PasswordPrompt | null>(null)

export const openPasswordPrompt = open.get
export const watchPasswordPrompt = open.watch

export function askForPassword(purpose?: string): Promise<string | null> {
  open.get()?.answer(null)
  return new Promise(resolve =>
    open.set({
      purpose,
      answer(confirmation) {
        open.set(null)
        resolve(confirmation)
      },
    })
  )
}

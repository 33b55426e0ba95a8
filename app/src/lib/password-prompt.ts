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

/** Aborting `signal` closes the prompt, as if she had cancelled it. */
export function askForPassword(
  purpose: string | undefined,
  signal: AbortSignal
): Promise<string | null> {
  if (signal.aborted) return Promise.resolve(null)
  open.get()?.answer(null)
  return new Promise(resolve => {
    const prompt: PasswordPrompt = {
      purpose,
      answer(confirmation) {
        if (open.get() === prompt) open.set(null)
        resolve(confirmation)
      },
    }
    signal.addEventListener('abort', () => prompt.answer(null))
    open.set(prompt)
  })
}

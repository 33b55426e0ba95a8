import type { DocumentKind } from '@autoinvest/contract/documents'
import type { Day } from '@autoinvest/core/calendar/days'

export interface OwnAccountTables {
  documents: {
    id: string
    kind: DocumentKind
    isin: string | null
    version: number
    validFrom: Day
    /** Null for the sandbox's placeholders. */
    file: Uint8Array | null
  }
  acceptances: { userId: string; documentId: string; acceptedAt: Date }
  /** New names and documents. A `former` row is what an approved one replaced. */
  detailChanges: {
    id: string
    userId: string
    fullName: string
    /** Encrypted. */
    idDocNumber: string
    expiresOn: Day | null
    status: 'pending_review' | 'approved' | 'rejected' | 'former'
    requestedAt: Date
    reviewedBy: string | null
    reviewedAt: Date | null
    rejection: string | null
  }
  /** Hers needs its code until `expiresAt`; one that staff entered waits for `effectiveAt`. */
  emailChanges: {
    userId: string
    email: string
    codeSignature: string | null
    tries: number
    expiresAt: Date | null
    effectiveAt: Date | null
  }
  passkeys: {
    id: string
    userId: string
    credentialId: string
    publicKey: Uint8Array
    counter: bigint
    label: string | null
    createdAt: Date
  }
  /** One with a client lets her add a passkey; one without is for using any. */
  passkeyChallenges: {
    challenge: string
    userId: string | null
    expiresAt: Date
  }
  messages: {
    id: string
    userId: string
    /** Null where the client wrote it. */
    staffId: string | null
    text: string
    complaintNumber: string | null
    dueOn: Day | null
    createdAt: Date
    /** When she read a reply, or staff dealt with her message. */
    doneAt: Date | null
  }
  closures: {
    userId: string
    requestedAt: Date
    /** Money is paid out; her last mail is still to come; records are kept; they are gone. */
    status: 'paying' | 'parting' | 'kept' | 'forgotten'
    /** Only while `parting`. */
    email: string | null
    keepUntil: Day | null
  }
}

/** What every client that the sandbox makes has, and so is no likeness there. */
export const SAMPLE_IDENTITY = {
  idDocNumber: '123456789',
  iban: 'CZ6508000000192000145399',
}

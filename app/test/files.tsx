import { View } from 'react-native'

/** The faked phone's files by address, and what went to its share sheet. */
export const files = new Map<string, Uint8Array>()
export const shared: { uri: string; mimeType: string }[] = []

class Entry {
  uri: string
  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`
  }
  get exists() {
    return [...files.keys()].some(uri => uri.startsWith(this.uri))
  }
  create() {}
  writeSync(bytes: Uint8Array) {
    files.set(this.uri, bytes)
  }
  delete() {
    for (const uri of files.keys())
      if (uri.startsWith(this.uri)) files.delete(uri)
  }
}

export const fileSystem = {
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: Entry,
  File: Entry,
}

export const sharing = {
  shareAsync: async (uri: string, { mimeType }: { mimeType: string }) =>
    void shared.push({ uri, mimeType }),
}

export const pdf = (props: object) => <View testID="pdf" {...props} />

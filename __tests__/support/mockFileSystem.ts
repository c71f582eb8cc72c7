/** Stands in for expo-file-system. Maps each file's URI to its size in bytes. */
export const fileSizes = new Map<string, number>();

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }

  create = jest.fn();

  get exists() {
    return [...fileSizes.keys()].some(uri => uri.startsWith(this.uri));
  }

  delete() {
    for (const uri of fileSizes.keys()) if (uri.startsWith(this.uri)) fileSizes.delete(uri);
  }
}

export class File extends Directory {
  static downloadFileAsync = jest.fn(async (_url, destination) => {
    fileSizes.set(destination.uri, 1);
    return destination;
  });

  get size() {
    return fileSizes.get(this.uri);
  }

  async move(destination) {
    fileSizes.set(destination.uri, this.size);
    this.delete();
  }
}

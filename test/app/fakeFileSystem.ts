type PathSegment = string | { uri: string };

/** File contents by URI, behind the part of expo-file-system that the device services use. */
export const storedFiles = new Map<string, Uint8Array>();

export const Paths = {
  document: 'file:///documents',
  cache: 'file:///cache',
  availableDiskSpace: 1024,
};

function joinSegments(segments: PathSegment[]): string {
  return segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

export class File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return storedFiles.has(this.uri);
  }

  get size(): number {
    return this.readBytes().length;
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    storedFiles.set(this.uri, bytes);
  }

  delete(): void {
    this.readBytes();
    storedFiles.delete(this.uri);
  }

  async move(destination: File): Promise<void> {
    destination.write(this.readBytes());
    this.delete();
  }

  private readBytes(): Uint8Array {
    const bytes = storedFiles.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }
}

export class Directory {
  readonly uri: string;
  exists = false;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    this.exists = true;
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...storedFiles.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

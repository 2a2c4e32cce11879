import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { FileStore } from '@tus/file-store';
import { Upload } from '@tus/server';

export class DiskUploads extends FileStore {
  override async getUpload(id: string) {
    if (await this.configstore.get(id)) return super.getUpload(id);
    // It was sealed, by a server that may have died before it could tell the database.
    const { size } = await stat(join(this.directory, id));
    return new Upload({ id, size, offset: size });
  }
}

import {getLocalImages} from './queuedWrites';

/**
 * What this device's writes have produced. An edit that began before one of
 * them completed continues from its result, so the two do not conflict.
 */
export class CompletedWrites {
  nextVersionByKey = new Map();
  imageKeyByUri = new Map();

  addWrite({recordId, baseVersion, fields, uploadedKeys = []}, record) {
    if (record.version > baseVersion) {
      this.nextVersionByKey.set(`${recordId} ${baseVersion}`, record.version);
    }
    uploadedKeys.forEach((imageKey, index) => {
      const {uri} = fields.imageKeys[index];
      if (uri) {
        this.imageKeyByUri.set(`${recordId} ${uri}`, imageKey);
      }
    });
  }

  /** Advances `version` over this device's writes, and never over a colleague's. */
  resolveVersion(recordId, version) {
    const nextVersion = this.nextVersionByKey.get(`${recordId} ${version}`);
    return nextVersion ? this.resolveVersion(recordId, nextVersion) : version;
  }

  rebaseWrite(write) {
    const {recordId} = write;
    const fields = {...write.fields};
    if (getLocalImages(write).length > 0) {
      fields.imageKeys = fields.imageKeys.map(
        image => this.imageKeyByUri.get(`${recordId} ${image.uri}`) ?? image,
      );
    }
    const baseVersion = this.resolveVersion(recordId, write.baseVersion);
    return {...write, fields, baseVersion};
  }
}

import {makeAutoObservable, observableRef, runInAction} from 'mobx';
import {v4 as createUuid} from 'uuid';
import {createImportsApi} from '../services/api/importsApi';

/** One import, from choosing its file to its result. It lives as long as its screen. */
export class ImportStore {
  file = null;
  /** The user's corrections: `{columnName: field | null}`. */
  columnMapping = {};
  /** The server's preview or, once `isImported`, its result. */
  result = null;
  error = null;
  /** `{isDryRun, fraction}` while a request is in progress. */
  upload = null;
  importOpId = null;

  constructor(workspace, resource) {
    this.workspace = workspace;
    this.resource = resource;
    this.api = createImportsApi(workspace.client);
    makeAutoObservable(this, {
      workspace: false,
      resource: false,
      api: false,
      file: observableRef,
      columnMapping: observableRef,
      result: observableRef,
      error: observableRef,
    });
  }

  get encoding() {
    return this.workspace.settings.choices.csvEncoding ?? 'utf-8';
  }

  get changeCount() {
    return this.result.createdCount + this.result.updatedCount;
  }

  findField(fieldName) {
    return this.result?.fields.find(({field}) => field === fieldName);
  }

  getFieldLabel(fieldName) {
    return this.findField(fieldName)?.labels[this.workspace.settings.language];
  }

  getFieldHint(fieldName) {
    return this.findField(fieldName)?.hints?.[this.workspace.settings.language];
  }

  /** The mapping stays, because the next file is usually the same one, corrected. */
  previewFile(file) {
    this.file = file;
    this.result = null;
    return this.refreshPreview();
  }

  async changeEncoding(csvEncoding) {
    await this.workspace.settings.saveChoices({csvEncoding});
    await this.previewFile(this.file);
  }

  /** A field takes one column, so choosing it frees the column that had it. */
  mapColumn(columnName, field) {
    const otherEntries = Object.entries(this.columnMapping).filter(
      ([, otherField]) => field === null || otherField !== field,
    );
    this.columnMapping = Object.fromEntries([
      ...otherEntries,
      [columnName, field],
    ]);
    return this.refreshPreview();
  }

  refreshPreview() {
    // Every attempt to import this preview has one opId, so a retry is applied once.
    this.importOpId = createUuid();
    return this.sendFile({isDryRun: true, opId: createUuid()});
  }

  async importFile() {
    await this.sendFile({isDryRun: false, opId: this.importOpId});
    this.workspace.sync.syncNow();
  }

  setUploadFraction(fraction) {
    if (this.upload) {
      this.upload.fraction = fraction;
    }
  }

  async sendFile({isDryRun, opId}) {
    const {sync, deviceServices} = this.workspace;
    this.error = null;
    this.upload = {isDryRun, fraction: 0};
    try {
      sync.assertOnline();
      const fields = {
        opId,
        encoding: this.encoding,
        columnMapping: JSON.stringify(this.columnMapping),
        file: await deviceServices.files.createUploadPart(this.file),
      };
      const result = await this.api.uploadFile(this.resource, fields, {
        isDryRun,
        onProgress: fraction => this.setUploadFraction(fraction),
      });
      runInAction(() => {
        this.result = result;
        this.upload = null;
      });
    } catch (error) {
      runInAction(() => {
        // The previous preview does not describe the mapping that would be imported.
        this.result = isDryRun ? null : this.result;
        this.error = error;
        this.upload = null;
      });
    }
  }
}

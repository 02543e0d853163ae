import {makeAutoObservable, observableRef, runInAction} from 'mobx';

/** The choices that belong to the device rather than to a user. */
export class SettingsStore {
  choices = {language: 'system', colorScheme: 'system', serverUrl: null};

  constructor(storage, deviceServices) {
    this.storage = storage;
    this.deviceServices = deviceServices;
    makeAutoObservable(this, {
      choices: observableRef,
      storage: false,
      deviceServices: false,
    });
  }

  get serverUrl() {
    return this.choices.serverUrl ?? this.deviceServices.defaultServerUrl;
  }

  get language() {
    if (this.choices.language !== 'system') {
      return this.choices.language;
    }
    return this.deviceServices.getLocale().startsWith('zh') ? 'zh-CN' : 'en';
  }

  async restoreChoices() {
    const choices = await this.storage.readValue('settings');
    runInAction(() => {
      this.choices = {...this.choices, ...choices};
    });
  }

  saveChoices(choices) {
    this.choices = {...this.choices, ...choices};
    return this.storage.writeValue('settings', this.choices);
  }
}

/**
 * Everything that the app needs from a device. An entry point builds this
 * object and passes it to <App>: index.js from native libraries, web/ from
 * browser APIs.
 *
 * @typedef {object} DeviceServices
 * @property {string | null} defaultServerUrl null makes the user enter one.
 * @property {boolean} isServerUrlEditable
 * @property {string | null} basePath The URL path under which screens have
 *   addresses, or null on a device without an address bar.
 * @property {() => string} getLocale A BCP 47 tag.
 * @property {((scheme: 'system' | 'light' | 'dark') => void) | null} setColorScheme
 *   Applies the user's choice to system views such as dialogs and the keyboard.
 * @property {((language: string) => void) | null} setLanguage Declares the
 *   language of the app's texts, on a device that needs it for fonts and speech.
 * @property {((title: string) => void) | null} setWindowTitle
 * @property {KeyValueStorage} storage
 * @property {TokenStorage} tokenStorage
 * @property {Network} network
 * @property {import('react').ComponentType<DateInputProps>} DateInput
 * @property {Camera} camera
 * @property {Images} images
 * @property {{recognizeText: (file: LocalFile) => Promise<string>} | null} textRecognition
 *   null where the user pastes the text instead.
 * @property {BarcodeScanner | null} barcodeScanner null where codes arrive from a keyboard.
 * @property {{getPosition: () => Promise<PositionResult>}} location Never rejects.
 * @property {Files} files
 * @property {{captureView: (viewRef: object) => Promise<FileContent>}} viewCapture
 *   Captures a PNG. The view needs `collapsable={false}` and a background colour.
 * @property {Sharing} sharing
 * @property {(() => Promise<void>) | null} openSettings Opens the app's permission settings.
 */

/**
 * @typedef {Pick<
 *   import('@react-native-async-storage/async-storage').AsyncStorage,
 *   'getItem' | 'setItem' | 'removeItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
 * > & {requestLock?: (name: string, task: () => Promise) => Promise}} KeyValueStorage
 *   Has `requestLock` if several instances of the app share it.
 */

/**
 * @typedef {object} TokenStorage Holds the refresh token.
 * @property {boolean} [isCookie] Asks the server to send the token as a cookie.
 * @property {() => Promise<string | null>} readToken
 * @property {(token: string) => Promise<void>} saveToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * @typedef {object} Network
 * @property {(serverUrl: string, listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Calls `listener` with the current state and with each change.
 */

/**
 * @typedef {object} DateInputProps Pressing `children` opens the device's picker.
 * @property {'date' | 'time'} mode
 * @property {string} label
 * @property {string | null} value YYYY-MM-DD or HH:mm.
 * @property {(value: string | null) => void} onChange
 * @property {import('react').ReactNode} children
 */

/** @typedef {{uri: string, name: string, mimeType: string}} LocalFile */

/** @typedef {{base64: string, mimeType: string}} FileContent */

/** @typedef {{status: 'ok', file: LocalFile} | {status: 'cancelled' | 'denied' | 'unavailable'}} FileResult */

/** @typedef {{status: 'ok', lat: number, lng: number} | {status: 'denied' | 'unavailable' | 'timeout'}} PositionResult */

/**
 * @typedef {object} Camera Requests its permissions when first needed.
 * @property {() => Promise<FileResult>} takePhoto
 * @property {() => Promise<FileResult>} choosePhoto
 */

/**
 * @typedef {object} Images
 * @property {(photo: LocalFile) => Promise<LocalFile>} storeImage Returns a
 *   resized JPEG that survives a restart. May delete the temporary `photo`.
 * @property {(image: LocalFile) => Promise<void>} deleteImage
 */

/**
 * @typedef {object} BarcodeScanner
 * @property {() => Promise<'ok' | 'denied' | 'unavailable'>} requestPermission
 * @property {import('react').ComponentType<{style: object, onScan: (text: string) => void}>} CameraView
 *   Calls `onScan` repeatedly while a code stays in view.
 */

/**
 * @typedef {object} Files
 * @property {() => Promise<FileResult>} chooseSpreadsheet
 * @property {(file: LocalFile) => Promise<unknown>} createUploadPart Returns a value for FormData.
 */

/**
 * @typedef {object} Sharing Both resolve when the user cancels.
 * @property {(file: FileContent & {fileName: string}) => Promise<void>} shareFile
 * @property {(text: string) => Promise<'shared' | 'copied'>} shareText
 */

export {};

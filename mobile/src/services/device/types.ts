import type { ItemPhoto } from '@doorsill/domain';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Each method returns a function that removes `listener`. */
export interface DeviceEvents {
  /** Calls `listener` with the current state, and then on each change. */
  addConnectivityListener(listener: (isConnected: boolean) => void): () => void;
  addForegroundListener(listener: () => void): () => void;
  /** Calls `listener` instead of navigating when the user presses Android's back button. */
  addBackButtonListener(listener: () => void): () => void;
}

export interface RandomSource {
  createUuid(): string;
  /** Returns 128 random bits as 32 lower-case hexadecimal digits. */
  createShareToken(): string;
}

/** An image in the picker's cache, in any format. */
export interface PickedPhoto extends Omit<ItemPhoto, 'id'> {
  uri: string;
}

/** Cancelling resolves with an empty list. */
export interface PhotoPicker {
  /** Resolves with whether the permission is granted. Call it before `takePhoto`. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedPhoto[]>;
  pickFromGallery(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Returns the result of a `source` picker whose calling activity Android destroyed. */
  getPendingPhotos(source: 'camera' | 'gallery'): Promise<PickedPhoto[]>;
}

export type PhotoVariant = 'full' | 'thumbnail';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The multipart fields beside `file`. */
  fields: Record<string, string>;
}

/** The JPEG files of one account's photos. */
export interface PhotoFiles {
  /** Writes both variants of `photoId` from the image at `sourceUri`; on failure, neither. */
  importPhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Returns the ids of the photos that have a file of `variant`. */
  listPhotoIds(variant: PhotoVariant): Promise<string[]>;
  /** The URI can change between launches, so it must not be stored. */
  getUri(photoId: string, variant: PhotoVariant): string;
  /** Resolves with null if the thumbnail is not on this phone. */
  readThumbnailBase64(photoId: string): Promise<string | null>;
  /** On failure, rejects and leaves no file. */
  downloadThumbnail(photoId: string, url: string): Promise<void>;
  /** Posts the `full` variant. Resolves on any HTTP status; rejects if no response arrives. */
  uploadPhoto(photoId: string, request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Does nothing if the file does not exist. */
  deleteFile(photoId: string, variant: PhotoVariant): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface HtmlDocument {
  /** A valid file name that ends in `.pdf`. */
  fileName: string;
  html: string;
}

export interface Printer {
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printDocument(document: HtmlDocument): Promise<void>;
  /** Renders `document` to a file named `document.fileName` and resolves with its URI. */
  createPdf(document: HtmlDocument): Promise<string>;
  /** Deletes every PDF that printing or `createPdf` has written. */
  deletePdfs(): Promise<void>;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  /** The platforms do not report reliably whether the user sent the mail. */
  composeMail(draft: MailDraft, attachmentUris: string[]): Promise<void>;
  /** Opens the share sheet. */
  sharePdf(uri: string): Promise<void>;
}

export interface LinkOpener {
  hasDialler(): Promise<boolean>;
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
  /** Called instead of navigating when the user taps a link. */
  onOpenLink(url: string): void;
}

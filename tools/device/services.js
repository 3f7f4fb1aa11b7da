import {audioMeter} from './audioMeter';
import {camera} from './camera';
import {datePicker} from './datePicker';
import {fileCache} from './fileCache';
import {links} from './links';
import {network} from './network';
import {photoLibrary} from './photoLibrary';
import {sessionStore} from './sessionStore';
import {uploadFiles} from './uploadFiles';
import {videoSaver} from './videoSaver';

/** The services that wrap a phone's native modules. */
export const deviceServices = {
  audioMeter,
  camera,
  datePicker,
  fileCache,
  links,
  network,
  photoLibrary,
  sessionStore,
  uploadFiles,
  videoSaver,
};

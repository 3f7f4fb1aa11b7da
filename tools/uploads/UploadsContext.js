import {createRequiredContext} from '../createRequiredContext';
import {useServices} from '../ServicesContext';
import {useRecords} from '../shoots/recordStore';
import {useShootChanges} from '../shoots/ShootChangesContext';
import {useStoredQueue} from '../shoots/useStoredQueue';
import {createUploadQueue} from './uploadQueue';

const [UploadsContext, useUploads] = createRequiredContext('Uploads');

export const UploadsProvider = ({children}) => {
  const {uploadFiles} = useServices();
  const changeQueue = useShootChanges();
  const queue = useStoredQueue('uploads', dependencies =>
    createUploadQueue({...dependencies, changeQueue, uploadFiles}),
  );
  return queue && <UploadsContext value={queue}>{children}</UploadsContext>;
};

export const useUnsentUploadCount = () =>
  useRecords(
    useUploads().store,
    uploads => uploads.filter(upload => upload.state !== 'uploaded').length,
  );

export {useUploads};

const downloadVideo = async ({url, fileName}) => {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Download failed with status=${response.status}`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
};

/** A browser has no photo library or share sheet, so both actions download the file. */
export const videoSaver = {
  requestPermission: async () => true,
  saveVideo: downloadVideo,
  shareVideo: downloadVideo,
};

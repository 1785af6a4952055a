import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { ReactCrop, type PercentCrop } from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';

import { decodeImage, drawImage } from './canvas';

const FULL_IMAGE: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };
const MIN_CROP_SIDE = 20;

interface CropDialogProps {
  uri: string;
  onClose: (crop: PercentCrop | null) => void;
}

function CropDialog({ uri, onClose }: CropDialogProps): ReactElement {
  const [crop, setCrop] = useState(FULL_IMAGE);
  return (
    <dialog
      className="crop-dialog"
      aria-label="Crop photo"
      ref={(dialog) => dialog?.showModal()}
      onClose={({ currentTarget }) => onClose(currentTarget.returnValue === 'crop' ? crop : null)}
    >
      <ReactCrop
        crop={crop}
        minWidth={MIN_CROP_SIDE}
        minHeight={MIN_CROP_SIDE}
        keepSelection
        onChange={(_pixelCrop, percentCrop) => setCrop(percentCrop)}
      >
        <img src={uri} alt="" />
      </ReactCrop>
      <form method="dialog">
        <button>Cancel</button>
        <button value="crop">Use photo</button>
      </form>
    </dialog>
  );
}

/** Resolves to the cropped image, or to `null` when the user cancels. Rejects when `uri` is undecodable. */
export async function openCropDialog(uri: string): Promise<Blob | null> {
  const bitmap = await decodeImage(uri);
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const crop = await new Promise<PercentCrop | null>((resolve) =>
    root.render(<CropDialog uri={uri} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
  if (crop === null) return null;
  const [scaleX, scaleY] = [bitmap.width / 100, bitmap.height / 100];
  const region = await createImageBitmap(
    bitmap,
    crop.x * scaleX,
    crop.y * scaleY,
    crop.width * scaleX,
    crop.height * scaleY,
  );
  return drawImage(region, region).canvas.convertToBlob();
}

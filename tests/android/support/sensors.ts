// Location, the camera and the pickers. Each refusal here is one that the Android module makes.
import { readFile, writeCacheFile } from "./disk";
import { never, phone } from "./phone";
import { kit, plainPicture } from "./pictures";

function needLocation() {
  if (!phone.location.allowed) throw new Error("Not authorized to use location services");
}

const locationPermission = async () => ({ granted: phone.location.allowed });

export const fakeLocation = () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync: locationPermission,
  getLastKnownPositionAsync: async () => (needLocation(), phone.location.last),
  getCurrentPositionAsync: async () => (needLocation(), phone.location.read()),
  hasStartedLocationUpdatesAsync: async () => phone.location.task !== null,
  async startLocationUpdatesAsync(name: string, options: any) {
    needLocation();
    if (!options.foregroundService) throw new Error("Background location is not authorized");
    if (!phone.foreground) throw new Error("Couldn't start the foreground service");
    phone.location.task = { name, ...options };
    phone.location.registrations++;
  },
  async stopLocationUpdatesAsync() {
    if (!phone.location.task) throw new Error("Task not found");
    phone.location.task = null;
  },
});

export const fakeTaskManager = () => ({
  defineTask: (name: string, task: any) => phone.app.tasks.set(name, task),
});

function pick(source: string) {
  phone.camera.opened.push(source);
  const uri = writeCacheFile(phone.camera.picture ?? plainPicture());
  return { canceled: false, assets: [{ uri }] };
}

export const fakeImagePicker = () => ({
  requestCameraPermissionsAsync: async () => ({ granted: phone.camera.allowed }),
  launchImageLibraryAsync: async () => pick("files"),
  async launchCameraAsync() {
    if (!phone.camera.allowed) throw new Error("User rejected permissions");
    if (phone.camera.error) throw phone.camera.error;
    await phone.camera.meanwhile();
    if (!phone.camera.killsApp) return pick("camera");
    phone.camera.pending = pick("camera");
    return never();
  },
  async getPendingResultAsync() {
    const { pending } = phone.camera;
    phone.camera.pending = null;
    return pending;
  },
});

/** With no size and no type, as some providers answer. */
export const fakeDocumentPicker = () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: "scan", uri: writeCacheFile(phone.pickedFile) }],
  }),
});

function imageRef(image: any) {
  return {
    image,
    width: image.width(),
    height: image.height(),
    release: () => image.delete(),
    saveAsync: async ({ compress }: { compress: number }) => ({
      uri: writeCacheFile(image.encodeToBytes(kit.ImageFormat.JPEG, compress * 100)),
    }),
  };
}

/** Really decodes, scales and encodes, with Skia, which is what Android's Bitmap uses. */
export const fakeImageManipulator = () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(source: any) {
      let size = { width: 0, height: 0 };
      return {
        resize: (to: typeof size) => void (size = to),
        release() {},
        async renderAsync() {
          const image = source.image ?? kit.MakeImageFromEncoded(readFile(source));
          if (!image) throw new Error("Could not load the image");
          if (!size.width) return imageRef(image);
          const surface = kit.MakeSurface(size.width, size.height);
          const canvas = surface.getCanvas();
          canvas.scale(size.width / image.width(), size.height / image.height());
          canvas.drawImageOptions(image, 0, 0, kit.FilterMode.Linear, kit.MipmapMode.None);
          const scaled = surface.makeImageSnapshot();
          surface.dispose();
          return imageRef(scaled);
        },
      };
    },
  },
});

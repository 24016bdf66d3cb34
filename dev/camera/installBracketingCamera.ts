/** The HDR benchmark sends this to the page. Chromium's own test cameras have no exposure compensation. */
export function installBracketingCamera(jpeg: string) {
  navigator.mediaDevices.getUserMedia = async () => {
    const scene = await createImageBitmap(await (await fetch(jpeg)).blob());
    const size = { width: scene.width, height: scene.height };
    const exposures = [-2, 0, 2].map((ev) => {
      const context = new OffscreenCanvas(size.width, size.height).getContext('2d', { alpha: false });
      if (context) context.filter = `brightness(${2 ** (ev / 2.2)})`;
      context?.drawImage(scene, 0, 0);
      return context?.canvas.transferToImageBitmap();
    });
    const settings = { ...size, exposureCompensation: 0 };
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d', { alpha: false });
    const stream = canvas.captureStream();
    setInterval(
      () =>
        stream.active && context?.drawImage(exposures[settings.exposureCompensation / 2 + 1] ?? scene, 0, 0),
      50,
    );
    Object.assign(stream.getVideoTracks()[0] ?? {}, {
      getCapabilities: () => ({ exposureCompensation: { min: -2, max: 2, step: 2 } }),
      getSettings: () => settings,
      applyConstraints: ({ advanced = [] }: MediaTrackConstraints) =>
        Promise.resolve(Object.assign(settings, advanced[0])),
    });
    return stream;
  };
}

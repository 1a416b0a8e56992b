import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

/**
 * Plays the webcam in the video element that takes the returned ref. `onFrame`
 * is not called again until its previous call has resolved.
 */
export function useCameraFrames(
  onFrame: (video: HTMLVideoElement) => Promise<void>,
): RefObject<HTMLVideoElement | null> {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    let isMounted = true;

    function requestFrame(video: HTMLVideoElement): void {
      video.requestVideoFrameCallback(async () => {
        if (isMounted) {
          await handleFrame(video);
          requestFrame(video);
        }
      });
    }

    // A missing webcam is not an error: the scanner also reads pictures.
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .catch(() => null);
    streamPromise.then(stream => {
      if (stream && isMounted && videoRef.current) {
        videoRef.current.srcObject = stream;
        requestFrame(videoRef.current);
      }
    });

    return () => {
      isMounted = false;
      streamPromise.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, []);

  return videoRef;
}

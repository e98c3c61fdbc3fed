import type { VNode } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

import type { Photo } from "~/lib/database/records";

import { formatSurveyTime } from "../format";
import { t } from "../i18n";
import { imageUriByPath } from "../pageFile";
import { Section } from "../ui/blocks";
import { IconButton } from "../ui/buttons";

interface PhotosProps {
  photos: readonly Photo[];
  /** Receives the index of the photo to show, or null to close the dialog. */
  onSelect: (index: number | null) => void;
}

export function PhotoSection({ photos, onSelect }: PhotosProps): VNode | null {
  if (photos.length === 0) return null;
  return (
    <Section icon="camera" title={t("viewer:layers.photos")}>
      <div className="thumbnails">
        {photos.map(({ id, uri }, index) => (
          <button
            key={id}
            aria-label={t("map:photo.title", { number: index + 1 })}
            onClick={() => onSelect(index)}
          >
            <img alt="" loading="lazy" src={imageUriByPath[uri]} />
            <span className="photo-marker">{index + 1}</span>
          </button>
        ))}
      </div>
    </Section>
  );
}

export function PhotoDialog({ photos, index, onSelect }: PhotosProps & { index: number }): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialogRef.current!.showModal(), []);
  const photo = photos[index]!;
  const title = t("map:photo.title", { number: index + 1 });
  const stepPhoto = (step: number): void =>
    onSelect((index + step + photos.length) % photos.length);

  return (
    <dialog ref={dialogRef} aria-label={title} onClose={() => onSelect(null)}>
      <div className="row">
        <div className="grow">
          <p className="heading">{title}</p>
          <span className="caption">{formatSurveyTime(photo.t)}</span>
        </div>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t("photo.previous")}
              onClick={() => stepPhoto(-1)}
            />
            <IconButton icon="chevron-right" label={t("photo.next")} onClick={() => stepPhoto(1)} />
          </>
        )}
        <IconButton
          icon="close"
          label={t("common:close")}
          onClick={() => dialogRef.current!.close()}
        />
      </div>
      <img alt={title} src={imageUriByPath[photo.uri]} />
    </dialog>
  );
}

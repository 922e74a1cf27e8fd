import type { ReactElement } from "react";
import { MAX_RATING } from "@/fish/activity";
import { formatRating } from "@/fish/fishText";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";

export function FishRating({ rating, size }: { rating: number; size: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={formatRating(rating)} gap={0}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon key={index} name="fish" tone={index < rating ? "fish" : "line"} size={size} />
      ))}
    </Row>
  );
}

import type { Generated } from "kysely";
import type { Sources } from "@/forecastSchema";
import type { Suggestion } from "@/suggestionSchema";

export interface Tables {
  suggestions: {
    id: string;
    category: Suggestion["category"];
    text: string;
    /** By the phone's clock. */
    created_at: Date;
    received_at: Generated<Date>;
  };

  /** The fields of one kind, model run and grid that one import brought. Never updated. */
  model_batches: {
    id: Generated<number>;
    kind: keyof Sources;
    model: string;
    run: Date;
    /** Equal for the batches of a run that were read from the same nodes. */
    sampling: string;
    /** Of the content, so that a repeated import is recognised. */
    digest: string;
    /** What the samples of the batch's series are, in order. */
    frames: Buffer;
  };

  /** A station's share of a batch. A station outside the grid has none. */
  model_series: {
    station_id: string;
    batch_id: number;
    /** Null, with no frames, where a wave grid has no sea node for the station. */
    distance_km: number | null;
    /** The start of the station's day before the run. Earlier hours are dropped. */
    keep_from: Date;
    /** Which of the batch's frames are still held. */
    first_frame: number;
    frame_count: number;
    samples: Buffer;
  };
}

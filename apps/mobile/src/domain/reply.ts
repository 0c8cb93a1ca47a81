/** An owner replies to a review of the gym, and a coach to a rating of themselves. */
export interface ReplyTarget {
  author: "owner" | "coach";
  id: string;
}

import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReviewMenu } from "@/components/moderation/ReviewMenu";
import { ReviewCard } from "@/components/review/ReviewCard";
import { PagedList } from "@/components/ui/PagedList";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { ReplyTarget } from "@/domain/reply";
import type { Refetch } from "@/hooks/ui/use-refresh-control";
import type { Page, PagedQuery } from "@/lib/paging";
import type { CoachReview, Review } from "@/types/api.generated";
import { ReplyActions } from "./ReplyActions";
import { ReplyForm } from "./ReplyForm";

interface ReplyableReviewListProps {
  query: PagedQuery<Page<Review | CoachReview>>;
  author: ReplyTarget["author"];
  emptyState: ReactNode;
  header?: ReactElement;
  onRefresh?: Refetch;
}

/** The reviews of the user's own gym or coach profile, each with its reply actions. */
export function ReplyableReviewList({ author, ...listProps }: ReplyableReviewListProps): ReactNode {
  const { t } = useTranslation();
  // The form is rendered outside the rows, which the list recycles for other reviews.
  const [editedReview, setEditedReview] = useState<Review | null>(null);

  const renderReview = useCallback(
    ({ item: review }: { item: Review | CoachReview }) => (
      <ReviewCard
        review={review}
        subtitle={"gym" in review ? review.gym.name : undefined}
        menu={<ReviewMenu review={review} isOwnReply />}
        replyTitle={t("dashboard.reply.label")}
      >
        <ReplyActions
          key={review.id}
          target={{ author, id: review.id }}
          hasReply={review.reply !== null}
          onEdit={() => setEditedReview(review)}
        />
      </ReviewCard>
    ),
    [author, t],
  );

  return (
    <>
      <PagedList
        {...listProps}
        renderItem={renderReview}
        skeleton={<RowsSkeleton rowCount={2} hasParagraph />}
      />
      {editedReview && (
        <Sheet onClose={() => setEditedReview(null)}>
          <ReplyForm review={editedReview} author={author} onSaved={() => setEditedReview(null)} />
        </Sheet>
      )}
    </>
  );
}

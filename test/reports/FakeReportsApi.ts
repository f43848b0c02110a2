import {
  calculateTotals,
  type PageQuery,
  type QcPerformance,
  type RejectedPiece,
  type RejectsPage,
  type RejectsQuery,
  type ReportPiece,
  type UnresolvedGroup,
  type UnresolvedGroupsPage,
  type UnresolvedGroupsQuery,
  type UnresolvedPiecesPage,
  type UnresolvedPiecesQuery,
} from '@topstitch/domain';
import type { ReportsApi } from '@/services/reports/reportsApi';

type QcFigures = Omit<QcPerformance, keyof UnresolvedGroupsPage>;

const EMPTY_FIGURES: QcFigures = {
  totals: calculateTotals([]),
  previousTotals: calculateTotals([]),
  unresolvedTotals: { pieceCount: 0, previousPieceCount: 0 },
  dhuTrend: { interval: 'hour', points: [] },
  lines: [],
  topDefectTypes: [],
  defectCategories: [],
  markerDefectCounts: [],
  rejectReasons: [],
  medianRepairSeconds: null,
  measurementPoints: [],
};

/** Serves the figures and lists that a test assigns. A cursor is an index into the list. */
export class FakeReportsApi implements ReportsApi {
  figures: Partial<QcFigures> = {};
  unresolvedGroups: UnresolvedGroup[] = [];
  unresolvedPieces: ReportPiece[] = [];
  rejectedPieces: RejectedPiece[] = [];
  pageSize = 20;
  /** While set, every request rejects with it. */
  error: Error | null = null;
  latestQcPerformanceQuery: UnresolvedGroupsQuery | null = null;

  async getQcPerformance(query: UnresolvedGroupsQuery): Promise<QcPerformance> {
    this.latestQcPerformanceQuery = query;
    return { ...EMPTY_FIGURES, ...this.figures, ...(await this.getUnresolvedGroups(query)) };
  }

  async getUnresolvedGroups(query: UnresolvedGroupsQuery): Promise<UnresolvedGroupsPage> {
    const groups = this.unresolvedGroups.filter(
      (group) => !query.defectTypeId || group.defectTypeId === query.defectTypeId,
    );
    if (query.sort === 'size') groups.sort((first, second) => second.pieceCount - first.pieceCount);
    const { items, nextCursor } = this.getPage(groups, query);
    return {
      unresolvedGroups: items,
      unresolvedGroupCount: groups.length,
      unresolvedPieceCount: groups.reduce((sum, group) => sum + group.pieceCount, 0),
      nextCursor,
    };
  }

  async getUnresolvedPieces(query: UnresolvedPiecesQuery): Promise<UnresolvedPiecesPage> {
    const { items, nextCursor } = this.getPage(this.unresolvedPieces, query);
    return { pieces: items, pieceCount: this.unresolvedPieces.length, nextCursor };
  }

  async getRejects(query: RejectsQuery): Promise<RejectsPage> {
    const pieces = this.rejectedPieces.filter(
      ({ defects }) =>
        !query.defectTypeId || defects.some((defect) => defect.defectTypeId === query.defectTypeId),
    );
    const { items, nextCursor } = this.getPage(pieces, query);
    return { pieces: items, nextCursor };
  }

  private getPage<Item>(
    items: Item[],
    query: PageQuery,
  ): { items: Item[]; nextCursor: string | null } {
    if (this.error) throw this.error;
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + this.pageSize;
    return {
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
  }
}

import type { Actor } from '@bargemark/domain';
import { NotFoundError } from '@bargemark/server/src/errors';

interface Entry<Row> {
  row: Row;
  sequence: number;
  isDeleted: boolean;
}

/** One entity's records of all organizations. A deleted record stays as its own tombstone. */
export class SyncedMap<Row extends { id: string; orgId?: string }> {
  private readonly entries = new Map<string | null, Entry<Row>>();

  constructor(
    private readonly entity: string,
    private readonly changeCounter: { sequence: number },
    private readonly canView: (actor: Actor, row: Row) => boolean,
  ) {}

  findRow(id: string | null): Row | null {
    const entry = this.entries.get(id);
    return entry && !entry.isDeleted ? entry.row : null;
  }

  findVisibleRow(actor: Actor, id: string | null): Row | null {
    const row = this.findRow(id);
    return row && this.canView(actor, row) ? row : null;
  }

  requireVisibleRow(actor: Actor, id: string): Row {
    const row = this.findVisibleRow(actor, id);
    if (!row) throw new NotFoundError(this.entity, id);
    return row;
  }

  /** Returns null for an absent or deleted record, and throws for another organization's. */
  findDeletionTarget(admin: Actor, id: string): Row | null {
    const entry = this.entries.get(id);
    if (entry && entry.row.orgId !== admin.orgId) throw new NotFoundError(this.entity, id);
    return this.findRow(id);
  }

  filterRows(predicate: (row: Row) => boolean): Row[] {
    return this.selectRows(({ row, isDeleted }) => !isDeleted && predicate(row));
  }

  /** Returns the records, or the tombstones, with a sequence value above `after`. */
  listVisibleRows(actor: Actor, { after = 0, isDeleted = false } = {}): Row[] {
    return this.selectRows(
      (entry) =>
        entry.sequence > after && entry.isDeleted === isDeleted && this.canView(actor, entry.row),
    );
  }

  /** Throws `not_found` if `id` is deleted or belongs to another organization. */
  assertWritable({ id, orgId }: Pick<Row, 'id' | 'orgId'>): void {
    const entry = this.entries.get(id);
    if (entry && (entry.isDeleted || entry.row.orgId !== orgId)) {
      throw new NotFoundError(this.entity, id);
    }
  }

  saveRow(row: Row, { isDeleted = false } = {}): Row {
    this.assertWritable(row);
    this.changeCounter.sequence += 1;
    this.entries.set(row.id, { row, isDeleted, sequence: this.changeCounter.sequence });
    return row;
  }

  private selectRows(predicate: (entry: Entry<Row>) => boolean): Row[] {
    return [...this.entries.values()].filter(predicate).map(({ row }) => row);
  }
}

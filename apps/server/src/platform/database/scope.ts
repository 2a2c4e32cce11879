import type {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  DeleteQueryNode,
  IdentifierNode,
  InsertQueryNode,
  JoinNode,
  OperationNode,
  OperatorNode,
  ParensNode,
  ReferenceNode,
  SelectQueryNode,
  TableNode,
  UpdateQueryNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';
import type { Engine } from './engine';
import { toSnakeCase } from './names';

/** Whose rows a handle reaches: one community's, those of all, or only the tables that belong to none. */
export type Scope = { communityId: string } | 'all communities' | 'no community';

export const keyOfScope = (scope: Scope) => (typeof scope === 'string' ? scope : scope.communityId);

const COMMUNITY_ID: ColumnNode = {
  kind: 'ColumnNode',
  column: { kind: 'IdentifierNode', name: 'communityId' },
};
const EQUALS: OperatorNode = { kind: 'OperatorNode', operator: '=' };

/**
 * A compiler that adds `community_id = ?` wherever a query names a community's table, and fills that column in on
 * insert. Feature code cannot forget what it never writes. Tables named inside raw SQL are not seen.
 */
export function scopedCompiler(Base: Engine['Compiler'], isCommunityTable: (name: string) => boolean) {
  return class extends Base {
    readonly #scope: Scope;

    constructor(scope: Scope) {
      super();
      this.#scope = scope;
    }

    override compileUnwrappedIdentifier(node: IdentifierNode) {
      super.compileUnwrappedIdentifier({ kind: node.kind, name: toSnakeCase(node.name) });
    }

    override visitSelectQuery(node: SelectQueryNode) {
      super.visitSelectQuery(this.#narrowed(node, node.from?.froms));
    }

    override visitUpdateQuery(node: UpdateQueryNode) {
      super.visitUpdateQuery(this.#narrowed(node, node.table && [node.table, ...(node.from?.froms ?? [])]));
    }

    override visitDeleteQuery(node: DeleteQueryNode) {
      super.visitDeleteQuery(this.#narrowed(node, node.from.froms));
    }

    override visitJoin(node: JoinNode) {
      const on = this.#conditionFor(node.table, node.on?.on);
      super.visitJoin(on ? { ...node, on: { kind: 'OnNode', on } } : node);
    }

    override visitInsertQuery(node: InsertQueryNode) {
      const id = node.into && this.#communityIdFor(node.into);
      const source = node.values as ValuesNode | SelectQueryNode;
      super.visitInsertQuery(
        id
          ? { ...node, columns: [...(node.columns ?? []), COMMUNITY_ID], values: withValue(source, id) }
          : node,
      );
    }

    #narrowed<Query extends { where?: WhereNode }>(
      query: Query,
      sources: readonly OperationNode[] = [],
    ): Query {
      const where = sources.reduce((rest, source) => this.#conditionFor(source, rest), query.where?.where);
      return where ? { ...query, where: { kind: 'WhereNode', where } } : query;
    }

    #conditionFor(source: OperationNode, rest: OperationNode | undefined): OperationNode | undefined {
      const { node, alias } =
        source.kind === 'AliasNode' ? (source as AliasNode) : { node: source, alias: null };
      const id = node.kind === 'TableNode' && this.#communityIdFor(node as TableNode);
      if (!id) return rest;

      const table: TableNode = alias
        ? {
            kind: 'TableNode',
            table: { kind: 'SchemableIdentifierNode', identifier: alias as IdentifierNode },
          }
        : (node as TableNode);
      const column: ReferenceNode = { kind: 'ReferenceNode', table, column: COMMUNITY_ID };
      const left: BinaryOperationNode = {
        kind: 'BinaryOperationNode',
        leftOperand: column,
        operator: EQUALS,
        rightOperand: id,
      };
      if (!rest) return left;
      const right: ParensNode = { kind: 'ParensNode', node: rest };
      const both: AndNode = { kind: 'AndNode', left, right };
      return both;
    }

    #communityIdFor({ table }: TableNode): ValueNode | undefined {
      const { name } = table.identifier;
      if (this.#scope === 'all communities' || !isCommunityTable(name)) return undefined;
      if (this.#scope === 'no community')
        throw new Error(`${name} belongs to a community, and this handle has none`);
      return { kind: 'ValueNode', value: this.#scope.communityId };
    }
  };
}

function withValue(source: ValuesNode | SelectQueryNode, extra: ValueNode): ValuesNode | SelectQueryNode {
  if (source.kind === 'SelectQueryNode') {
    const selection: AliasNode = { kind: 'AliasNode', node: extra, alias: COMMUNITY_ID.column };
    return { ...source, selections: [...(source.selections ?? []), { kind: 'SelectionNode', selection }] };
  }
  return {
    ...source,
    values: source.values.map((row) =>
      row.kind === 'ValueListNode'
        ? { ...row, values: [...row.values, extra] }
        : { ...row, values: [...row.values, extra.value] },
    ),
  };
}

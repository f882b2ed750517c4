import onnxProto, { type onnx } from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

/** A node with one output that matters. */
export interface GraphNode extends onnx.INodeProto {
  opType: string;
  input: string[];
  output: [string, ...string[]];
}

export interface FloatTensor {
  dims: number[];
  values: Float32Array;
}

/** The operators that ONNX Runtime adds to the standard ones. */
export const RUNTIME_DOMAIN = 'com.microsoft';
/** Smaller weights give subnormal products, which many processors compute far more slowly. */
const MIN_WEIGHT = 1e-20;

/** An editable ONNX model whose weights are `Constant` nodes, as Paddle exports them. */
export class ModelGraph {
  private readonly model: onnx.ModelProto;
  private readonly constants = new Map<string, onnx.ITensorProto>();
  private nodes: GraphNode[] = [];

  constructor(bytes: Uint8Array) {
    this.model = ModelProto.decode(bytes);
    for (const node of this.model.graph?.node as GraphNode[]) {
      const tensor = node.opType === 'Constant' && node.attribute?.[0]?.t;
      if (tensor) {
        this.constants.set(node.output[0], tensor);
      } else {
        this.nodes.push(node);
      }
    }
  }

  listNodes(opType: string): GraphNode[] {
    return this.nodes.filter(node => node.opType === opType);
  }

  listConsumers({ output }: GraphNode): GraphNode[] {
    return this.nodes.filter(node => node.input.includes(output[0]));
  }

  findProducer(name: string | undefined): GraphNode | undefined {
    return this.nodes.find(node => node.output[0] === name);
  }

  findConstant(name: string | undefined): FloatTensor | undefined {
    const tensor = this.constants.get(name ?? '');
    if (tensor?.dataType !== TensorProto.DataType.FLOAT || !tensor.rawData?.length) {
      return undefined;
    }
    const values = new Float32Array(new Uint8Array(tensor.rawData).buffer);
    return {
      dims: (tensor.dims ?? []).map(Number),
      values: values.map(value => (Math.abs(value) < MIN_WEIGHT ? 0 : value)),
    };
  }

  /** Returns the new constant's name. */
  addConstant(dims: number[], values: Float32Array | Int8Array): string {
    const name = `constant_${this.constants.size}`;
    const { FLOAT, INT8 } = TensorProto.DataType;
    const dataType = values instanceof Int8Array ? INT8 : FLOAT;
    this.constants.set(name, { dims, dataType, rawData: new Uint8Array(values.buffer) });
    return name;
  }

  replaceNode(node: GraphNode, replacements: GraphNode[]): void {
    this.nodes = this.nodes.flatMap(other => (other === node ? replacements : [other]));
  }

  serializeModel(): Uint8Array {
    const usedNames = new Set(this.nodes.flatMap(node => node.input));
    const initializer = [...this.constants]
      .filter(([name]) => usedNames.has(name))
      .map(([name, tensor]) => {
        const values = this.findConstant(name)?.values;
        return {
          ...tensor,
          name,
          rawData: values ? new Uint8Array(values.buffer) : tensor.rawData,
        };
      });
    return ModelProto.encode({
      ...this.model,
      opsetImport: [...this.model.opsetImport, { domain: RUNTIME_DOMAIN, version: 1 }],
      graph: { ...this.model.graph, node: this.nodes, initializer },
    }).finish();
  }
}

import onnxProto from 'onnx-proto';
import { RUNTIME_DOMAIN, type GraphNode, type ModelGraph } from './ModelGraph.ts';

const { INTS } = onnxProto.onnx.AttributeProto.AttributeType;
/** Narrower layers gain little, and lose the most precision. */
const MIN_CHANNEL_COUNT = 128;
const MAX_QUANTIZED_WEIGHT = 127;
const MIN_GAIN = 1e-6;

/**
 * Runs the wide 1 x 1 convolutions, two thirds of the reading time, as 8-bit matrix products,
 * which WebAssembly computes twice as fast. Each input is quantized by its own range at run time.
 */
export function quantizeConvolutions(graph: ModelGraph): void {
  for (const node of graph.listNodes('Conv')) {
    const [inputName = '', weightName, biasName] = node.input;
    const weights = graph.findConstant(weightName);
    const [outputCount = 0, inputCount = 0] = weights?.dims ?? [];
    if (
      weights?.values.length !== outputCount * inputCount ||
      Math.min(outputCount, inputCount) < MIN_CHANNEL_COUNT ||
      !biasName
    ) {
      continue;
    }
    const { gains, matrix, scales } = quantizeWeights(weights.values, inputCount, outputCount);
    const [outputName] = node.output;
    graph.replaceNode(node, [
      createTranspose(inputName, `${outputName}_pixels`, [0, 2, 3, 1]),
      {
        opType: 'Mul',
        input: [`${outputName}_pixels`, graph.addConstant([inputCount], gains)],
        output: [`${outputName}_balanced`],
      },
      {
        opType: 'DynamicQuantizeMatMul',
        domain: RUNTIME_DOMAIN,
        input: [
          `${outputName}_balanced`,
          graph.addConstant([inputCount, outputCount], matrix),
          graph.addConstant([outputCount], scales),
          '',
          biasName,
        ],
        output: [`${outputName}_product`],
      },
      createTranspose(`${outputName}_product`, outputName, [0, 3, 1, 2]),
    ]);
  }
}

/**
 * A channel with small values has large weights. `gains` move half of that imbalance from the
 * weights to the input, so that 8 bits suffice for both. `matrix` is transposed.
 */
function quantizeWeights(
  weights: Float32Array,
  inputCount: number,
  outputCount: number,
): { gains: Float32Array; matrix: Int8Array; scales: Float32Array } {
  const rows = Array.from({ length: outputCount }, (_, index) =>
    weights.subarray(index * inputCount, (index + 1) * inputCount),
  );
  const gains = Float32Array.from(
    { length: inputCount },
    (_, index) => Math.sqrt(Math.hypot(...rows.map(row => row[index]!))) + MIN_GAIN,
  );
  const matrix = new Int8Array(weights.length);
  const scales = Float32Array.from(rows, (row, outputIndex) => {
    const balancedRow = row.map((weight, index) => weight / gains[index]!);
    const scale = Math.max(...balancedRow.map(Math.abs)) / MAX_QUANTIZED_WEIGHT || 1;
    balancedRow.forEach((weight, inputIndex) => {
      matrix[inputIndex * outputCount + outputIndex] = Math.round(weight / scale);
    });
    return scale;
  });
  return { gains, matrix, scales };
}

function createTranspose(inputName: string, outputName: string, axes: number[]): GraphNode {
  return {
    opType: 'Transpose',
    input: [inputName],
    output: [outputName],
    attribute: [{ name: 'perm', type: INTS, ints: axes }],
  };
}

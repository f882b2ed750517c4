import onnxProto from 'onnx-proto';
import type { GraphNode, ModelGraph } from './ModelGraph.ts';

const { FLOAT } = onnxProto.onnx.AttributeProto.AttributeType;

interface ScalarOperation {
  inputName: string;
  scalar: number;
}

/**
 * PP-OCR follows each convolution with eight element-wise nodes: a scale and shift, a spelled-out
 * hard swish, and another scale and shift. This leaves two or three, with the same result.
 */
export function foldScalarNodes(graph: ModelGraph): void {
  graph.listNodes('Clip').forEach(clip => fuseHardSwish(graph, clip));
  for (const multiplication of graph.listNodes('Mul')) {
    const [addition, ...otherConsumers] = graph.listConsumers(multiplication);
    const scale = readScalarOperation(graph, multiplication);
    const shift = addition?.opType === 'Add' && readScalarOperation(graph, addition);
    if (!scale || !shift || otherConsumers.length > 0) {
      continue;
    }
    const producer = graph.findProducer(scale.inputName);
    const consumers = graph.listConsumers(addition);
    if (producer?.opType === 'Conv' && graph.listConsumers(producer).length === 1) {
      mapInput(graph, producer, 1, weight => weight * scale.scalar);
      mapInput(graph, producer, 2, bias => bias * scale.scalar + shift.scalar);
      producer.output = addition.output;
      graph.replaceNode(multiplication, []);
      graph.replaceNode(addition, []);
    } else if (consumers.length > 0 && consumers.every(node => node.opType === 'Conv')) {
      // The shift stays, since a convolution pads with zeros after it.
      consumers.forEach(node => mapInput(graph, node, 1, weight => weight * scale.scalar));
      const shiftName = graph.addConstant([1], Float32Array.of(shift.scalar / scale.scalar));
      addition.input = [scale.inputName, shiftName];
      graph.replaceNode(multiplication, []);
    }
  }
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function fuseHardSwish(graph: ModelGraph, clip: GraphNode): void {
  const addition = graph.findProducer(clip.input[0]);
  const [multiplication] = graph.listConsumers(clip);
  const [division] = multiplication ? graph.listConsumers(multiplication) : [];
  const shift = addition && readScalarOperation(graph, addition);
  if (!addition || !multiplication || division?.opType !== 'Div' || shift?.scalar !== 3) {
    throw new Error(`Clip node (${clip.name}) is not part of a hard swish`);
  }
  multiplication.output = division.output;
  graph.replaceNode(addition, []);
  graph.replaceNode(division, []);
  graph.replaceNode(clip, [
    {
      opType: 'HardSigmoid',
      input: [shift.inputName],
      output: clip.output,
      attribute: [{ name: 'alpha', type: FLOAT, f: 1 / 6 }],
    },
  ]);
}

function readScalarOperation(graph: ModelGraph, { input }: GraphNode): ScalarOperation | undefined {
  const scalarIndex = input.findIndex(name => graph.findConstant(name)?.values.length === 1);
  const scalar = graph.findConstant(input[scalarIndex])?.values[0];
  const inputName = input[1 - scalarIndex];
  return scalar !== undefined && inputName ? { inputName, scalar } : undefined;
}

function mapInput(
  graph: ModelGraph,
  node: GraphNode,
  inputIndex: number,
  convertValue: (value: number) => number,
): void {
  const tensor = graph.findConstant(node.input[inputIndex]);
  if (!tensor) {
    throw new Error(`Input ${inputIndex} of node (${node.name}) is not a constant`);
  }
  node.input[inputIndex] = graph.addConstant(tensor.dims, tensor.values.map(convertValue));
}

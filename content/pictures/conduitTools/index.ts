import { hacksaw, pipeCutter, plicaKnife, resinPipeCutter } from './cutting';
import { brace, chamferTool, flatFile, reamer } from './deburring';
import { pipeBender, threader } from './forming';
import { pipeVise, pipeWrench, pumpPliers } from './gripping';
import { torch } from './torches';

export const drawings = {
  pic_brace: brace,
  pic_chamfer_tool: chamferTool,
  pic_flat_file: flatFile,
  pic_hacksaw: hacksaw,
  pic_pipe_bender: pipeBender,
  pic_pipe_cutter: pipeCutter,
  pic_pipe_vise: pipeVise,
  pic_pipe_wrench: pipeWrench,
  pic_plica_knife: plicaKnife,
  pic_pump_pliers: pumpPliers,
  pic_reamer: reamer,
  pic_resin_pipe_cutter: resinPipeCutter,
  pic_threader: threader,
  pic_torch: torch,
};

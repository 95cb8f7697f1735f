import type { DeviceStream } from './deviceStream';

/** The streams that are open on this server, indexed by the shipment ids that they named. */
export class StreamRegistry {
  private readonly streams = new Set<DeviceStream>();
  /** Arrays, not sets: nearly every shipment has one stream, and a set takes more memory. */
  private readonly streamsByShipmentId = new Map<string, DeviceStream[]>();

  listStreams(): DeviceStream[] {
    return [...this.streams];
  }

  addStream(stream: DeviceStream): void {
    this.streams.add(stream);
    for (const shipmentId of stream.shipmentIds) {
      this.streamsByShipmentId.set(shipmentId, this.findStreams(shipmentId).concat(stream));
    }
  }

  removeStream(stream: DeviceStream): void {
    this.streams.delete(stream);
    for (const shipmentId of stream.shipmentIds) {
      const otherStreams = this.findStreams(shipmentId).filter((other) => other !== stream);
      if (otherStreams.length > 0) this.streamsByShipmentId.set(shipmentId, otherStreams);
      else this.streamsByShipmentId.delete(shipmentId);
    }
  }

  /** Sends each stream one event with those of `changedIds` that it named. */
  broadcastShipmentChanges(changedIds: string[]): void {
    const changedIdSet = new Set(changedIds);
    for (const stream of new Set(changedIds.flatMap((id) => this.findStreams(id)))) {
      stream.sendShipmentChanges(stream.shipmentIds.filter((id) => changedIdSet.has(id)));
    }
  }

  private findStreams(shipmentId: string): DeviceStream[] {
    return this.streamsByShipmentId.get(shipmentId) ?? [];
  }
}
